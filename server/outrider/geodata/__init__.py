"""Region directories: building them from OpenStreetMap extracts, and loading them."""
