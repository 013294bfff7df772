FROM python:3.11-slim AS build
RUN pip install --no-cache-dir 'poetry>=2,<3' && python -m venv /opt/logline
# Poetry installs into the active environment.
ENV VIRTUAL_ENV=/opt/logline
WORKDIR /source
COPY pyproject.toml poetry.lock ./
RUN poetry install --only main --no-root --compile --no-interaction
COPY src src
RUN poetry build --format wheel && /opt/logline/bin/pip install --no-deps dist/*.whl

FROM python:3.11-slim
RUN useradd --uid 10001 logline && install --directory --owner logline /data
COPY --from=build /opt/logline /opt/logline
ENV PATH=/opt/logline/bin:$PATH DATA_DIRECTORY=/data PYTHONUNBUFFERED=1
USER 10001
WORKDIR /data
VOLUME /data
EXPOSE 8000
CMD ["logline", "serve", "--host", "0.0.0.0"]
