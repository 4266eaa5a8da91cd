"""The three route modes, steps, bends, the lookahead path and map matching."""
