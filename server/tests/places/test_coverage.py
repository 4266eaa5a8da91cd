import csv
from pathlib import Path

from outrider.places.coverage import is_covered

POINTS_PATH = Path(__file__).parent.parent / "data" / "coverage-points.csv"


def test_every_reference_point_is_classified_correctly():
    with POINTS_PATH.open(encoding="utf-8") as file:
        rows = list(csv.DictReader(file))

    misclassified = [
        row["name"]
        for row in rows
        if is_covered(float(row["lat"]), float(row["lon"])) != (row["covered"] == "true")
    ]

    assert (len(rows), misclassified) == (288, [])
