"""Uploaded quote cards and recaps."""
