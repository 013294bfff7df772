"""Writes a corpus of one movie in the layout of the CMU Movie Summary Corpus."""

import json


def write_cmu_corpus(
    directory, plot="A ferry vanishes.", release_date="1990-04", runtime="94.0", genres=("Drama",)
):
    genre_names = json.dumps({f"/m/{index}": genre for index, genre in enumerate(genres)})
    tables = {
        "movie.metadata.tsv": [
            ["7", "/m/7", "Night Ferry", release_date, "", runtime, "{}", "{}", genre_names]
        ],
        "character.metadata.tsv": [
            ["7", "/m/7", "1990", "", "", "M", "", "", "Bo Marsh", "", "", "", ""],
            ["7", "/m/7", "1990", "Purser", "", "F", "", "", "Ada Quill", "", "", "", ""],
        ],
        "plot_summaries.txt": [["7", plot]],
    }
    for name, rows in tables.items():
        (directory / name).write_text("".join("\t".join(row) + "\n" for row in rows))
