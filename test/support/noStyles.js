// Jest has no use for the stylesheet that Metro compiles.
