"""Logline search server."""

import os

# Requests run in parallel, so native thread pools only contend; they also hang forked workers.
# FAISS and OpenBLAS read this variable once, at import.
os.environ.setdefault("OMP_NUM_THREADS", "1")
