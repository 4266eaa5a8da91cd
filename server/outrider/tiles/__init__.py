"""Raster map tiles."""
