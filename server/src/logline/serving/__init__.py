"""What every endpoint shares: the served catalog, errors, limits and the request log."""
