"""Builds Pinfeather's model packs. The app and its tests never need this package."""
