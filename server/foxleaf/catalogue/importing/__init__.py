"""Replaces the catalogue with the works of a catalogue file or of Open Library dumps."""
