"""Fictional people and their rides in the bundled region.

The addresses use example.com, and the numbers a range that France reserves for fiction.
"""

from dataclasses import dataclass

from outrider.geometry import LatLon
from outrider.schemas import RouteMode

EZE = (43.7286, 7.3613)
EZE_SUR_MER = (43.7222, 7.3575)
COL_D_EZE = (43.7322, 7.3530)
CAP_D_AIL = (43.7210, 7.4030)
LA_TURBIE = (43.7453, 7.4010)
MONACO = (43.7370, 7.4205)
BEAUSOLEIL = (43.7440, 7.4240)
ROQUEBRUNE = (43.7620, 7.4570)


@dataclass(frozen=True)
class SampleTrip:
    origin: LatLon
    destination: LatLon
    mode: RouteMode
    age_days: int
    # A trip with a title is published as a community ride.
    title: str = ""
    description: str = ""


@dataclass(frozen=True)
class SampleRider:
    email: str
    name: str
    phone_e164: str
    trips: tuple[SampleTrip, ...]


TEST_RIDER = SampleRider(
    "rider@example.com",
    "Camille Roux (sample)",
    "+33639981248",
    (
        SampleTrip(EZE, ROQUEBRUNE, RouteMode.FUN, 1),
        SampleTrip(CAP_D_AIL, LA_TURBIE, RouteMode.FUN, 2),
        SampleTrip(MONACO, ROQUEBRUNE, RouteMode.FAST, 4),
        SampleTrip(BEAUSOLEIL, LA_TURBIE, RouteMode.COMPROMISE, 7),
        SampleTrip(
            ROQUEBRUNE,
            EZE,
            RouteMode.FAST,
            9,
            "Evening run to Èze",
            "The direct way west, with the sun going down ahead of you. Bring a tinted visor.",
        ),
    ),
)
TEST_RIDER_CONTACTS = (
    ("Léa Moreau (sample)", "+33639981234"),
    ("Hugo Vasseur (sample)", "+33639985678"),
)
COMMUNITY_RIDERS = (
    SampleRider(
        "maelle@example.com",
        "Maëlle R. (sample)",
        "+33639982001",
        (
            SampleTrip(
                BEAUSOLEIL,
                LA_TURBIE,
                RouteMode.FUN,
                1,
                "Beausoleil switchbacks",
                "A short climb with little room between the bends. Best before the buses start.",
            ),
            SampleTrip(
                EZE_SUR_MER,
                MONACO,
                RouteMode.FAST,
                12,
                "Sea level to Monaco",
                "An easy coast road for a first ride. Expect tunnels and summer traffic.",
            ),
        ),
    ),
    SampleRider(
        "tomas@example.com",
        "Tomas K. (sample)",
        "+33639982002",
        (
            SampleTrip(
                LA_TURBIE,
                ROQUEBRUNE,
                RouteMode.COMPROMISE,
                3,
                "Grande Corniche at dawn",
                "Long open bends high above Monaco. The road is yours until about seven.",
            ),
            SampleTrip(
                COL_D_EZE,
                ROQUEBRUNE,
                RouteMode.FUN,
                15,
                "Col d’Èze the long way",
                "As many bends as fit between the col and Roquebrune. Stop for coffee halfway.",
            ),
        ),
    ),
    SampleRider(
        "yanis@example.com",
        "Yanis D. (sample)",
        "+33639982003",
        (
            SampleTrip(
                CAP_D_AIL,
                LA_TURBIE,
                RouteMode.FUN,
                6,
                "Tête de Chien hairpins",
                "Hairpins out of Cap-d’Ail, then a climb to La Turbie with the sea behind you.",
            ),
        ),
    ),
)
