"""The immutable search index of one catalog version. A row is a title, in id order."""
