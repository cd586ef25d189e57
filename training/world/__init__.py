"""Builds the world pack, which phones download. See docs/world-pack.md."""
