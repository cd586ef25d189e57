"""The starter pack: one frozen backbone, and small heads fitted on its cached tokens."""
