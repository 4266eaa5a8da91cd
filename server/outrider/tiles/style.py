"""Colours and line widths of the two map styles. Widths are in points."""

import enum

import numpy as np


class MapStyle(enum.StrEnum):
    LIGHT = "light"
    DARK = "dark"


# Name: (light, dark).
COLORS = {
    "sea": ("#BCD7EC", "#0E2347"),
    "shoreline": ("#A6C6E1", "#1D3763"),
    "land": ("#EAEEEB", "#151E31"),
    "built_up": ("#E9ECEF", "#182236"),
    "beach": ("#F1ECDC", "#242B3A"),
    "forest": ("#CDE1CE", "#152833"),
    "scrub": ("#DAE7D5", "#162433"),
    "park": ("#CCE4CB", "#172E36"),
    "building": ("#D8DDE4", "#1F2A41"),
    "building_outline": ("#CBD2DB", "#26334D"),
    "motorway": ("#C9D2E0", "#56688C"),
    "motorway_casing": ("#9EABC0", "#0F172A"),
    "ramp": ("#C9D2E0", "#56688C"),
    "ramp_casing": ("#9EABC0", "#0F172A"),
    "primary": ("#FFFFFF", "#526281"),
    "primary_casing": ("#A9B4C4", "#0F172A"),
    "secondary": ("#FFFFFF", "#485875"),
    "secondary_casing": ("#B3BDCB", "#0F172A"),
    "tertiary": ("#FFFFFF", "#3F4E6A"),
    "tertiary_casing": ("#BFC8D4", "#0F172A"),
    "minor": ("#FFFFFF", "#2F3C56"),
    "minor_casing": ("#D0D6DE", "#121A2C"),
    "service": ("#FAFBFC", "#28344B"),
    "service_casing": ("#D8DDE4", "#121A2C"),
    "overview_road": ("#A9B4C4", "#485875"),
    "tunnel": ("#BAC3D0", "#364460"),
    "rail": ("#BFC7D2", "#35425C"),
    "path": ("#C9D1D3", "#27344A"),
    "border": ("#9C9BB8", "#5B6285"),
    "grid": ("#E1E6E3", "#1A2439"),
    "town_label": ("#1E293B", "#E2E8F0"),
    "district_label": ("#526076", "#9AA9BF"),
    "road_label": ("#475569", "#C3CEDD"),
    "peak_label": ("#456350", "#8FB5A4"),
    "halo": ("#F7F9FA", "#0F172A"),
}

# Layer: {zoom: width}. Linear between the listed zooms, constant beyond them.
_WIDTHS: dict[str, dict[int, float]] = {
    "motorway": {6: 0.7, 9: 1.2, 11: 1.3, 13: 2.4, 15: 5, 17: 13, 18: 19, 19: 28},
    "primary": {8: 0.5, 11: 1.1, 13: 2.3, 15: 5, 17: 13, 18: 19, 19: 28},
    "secondary": {9: 0.3, 10: 0.5, 11: 0.9, 13: 2, 15: 4.4, 17: 12, 18: 18, 19: 26},
    "tertiary": {11: 0.6, 13: 1.5, 15: 3.6, 17: 10, 18: 15, 19: 22},
    "ramp": {12: 0.7, 13: 1.2, 15: 3, 17: 8, 18: 12, 19: 18},
    "minor": {13: 0.7, 15: 2.2, 17: 7, 18: 11, 19: 17},
    "service": {15: 1, 17: 4, 18: 6, 19: 9},
    "casing": {12: 0.45, 15: 0.7, 17: 1.1},
    "path": {16: 0.9},
    "rail": {13: 0.7, 17: 1.6},
    "runway": {11: 1.5, 14: 6, 17: 28},
    "jetty": {14: 0.7, 17: 3, 19: 8},
    "stream": {14: 0.6, 18: 2.5},
    "river": {9: 0.6, 13: 1.8, 17: 7},
    "shoreline": {11: 0.5, 17: 1},
    "building_outline": {16: 0.35, 18: 0.6},
    "border": {2: 0.5, 8: 1, 14: 1.3},
}


def get_color(style: MapStyle, name: str) -> str:
    light, dark = COLORS[name]
    return light if style is MapStyle.LIGHT else dark


def get_width(layer: str, zoom: int) -> float:
    widths = _WIDTHS[layer]
    return float(np.interp(zoom, list(widths), list(widths.values())))
