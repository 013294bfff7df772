"""Training of the encoder's weights: `python -m training --help`."""
