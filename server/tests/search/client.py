class SearchClient:
    """Calls the search endpoints. Keyword arguments are the API's camelCase fields."""

    def __init__(self, http):
        self.http = http

    def search_meaning(self, text="", **fields):
        response = self.http.post("/search/meaning", json={"text": text, **fields})
        return response.raise_for_status().json()

    def search_exact(self, text, **parameters):
        response = self.http.get("/search/exact", params={"q": text, **parameters})
        return response.raise_for_status().json()

    def find_titles(self, text="", **fields):
        return [result["title"] for result in self.search_meaning(text, **fields)["results"]]

    def find_ids(self, text="", **fields):
        return [title["id"] for title in self.find_titles(text, **fields)]

    def find_names(self, text="", **fields):
        return [title["name"] for title in self.find_titles(text, **fields)]

    def list_inferred_labels(self, text, **fields):
        return [item["label"] for item in self.search_meaning(text, **fields)["inferredFilters"]]
