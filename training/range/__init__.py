"""Where and when each bird is expected: a coarse, model-labelled table that both packs carry."""
