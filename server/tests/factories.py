"""Builders of test data."""

import json


def create_record(title_id="mv:1", **fields):
    """Return a row of the native format. `fields` use its camelCase keys."""
    kind = "tv" if title_id.startswith("tv:") else "movie"
    return {"id": title_id, "kind": kind, "name": f"Title {title_id[3:]}", **fields}


def write_json_lines(path, rows):
    path.write_text("".join(json.dumps(row) + "\n" for row in rows), encoding="utf-8")
    return path
