"""Place search, reverse geocoding and the covered area."""
