name: logline

x-server: &server
  build: .
  environment:
    DATABASE_URL: postgresql://logline@postgres/logline
    # libpq reads this variable, so the password needs no URL escaping.
    PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    CELERY_BROKER_URL: redis://redis:6379/0
    RATE_LIMIT_PER_MINUTE: ${RATE_LIMIT_PER_MINUTE:-}
    # A reverse proxy on the host connects through the network's gateway.
    TRUSTED_PROXIES: ${TRUSTED_PROXIES:-172.28.0.1}
  volumes: [data:/data]
  read_only: true
  tmpfs: [/tmp]
  cap_drop: [ALL]
  security_opt: [no-new-privileges:true]
  # The local driver rotates its files.
  logging: { driver: local }

services:
  # Migrates, loads the starter catalog into an empty database, and rebuilds an outdated index.
  setup:
    <<: *server
    command: [sh, -c, logline migrate && logline catalog load --starter --if-empty]
    depends_on:
      postgres: { condition: service_healthy }

  api:
    <<: *server
    command: [logline, serve, --host, 0.0.0.0, --workers, '${API_WORKERS:-2}']
    ports: ['127.0.0.1:8000:8000']
    restart: unless-stopped
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/health')
      timeout: 10s
      start_period: 2m
    depends_on:
      setup: { condition: service_completed_successfully }

  worker:
    <<: *server
    command: [celery, -A, logline.worker, worker, --loglevel, INFO]
    restart: unless-stopped
    depends_on:
      setup: { condition: service_completed_successfully }
      redis: { condition: service_healthy }

  postgres:
    image: postgres:18
    environment:
      POSTGRES_USER: logline
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes: [postgres:/var/lib/postgresql]
    shm_size: 256mb
    restart: unless-stopped
    healthcheck:
      # Over TCP, because the image's temporary server for initialization listens on a socket only.
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, logline]
      interval: 5s
      start_period: 1m

  redis:
    image: redis:7
    command: [redis-server, --appendonly, 'yes']
    volumes: [redis:/data]
    restart: unless-stopped
    healthcheck:
      test: [CMD, redis-cli, ping]
      interval: 5s

networks:
  default:
    ipam:
      config: [{ subnet: 172.28.0.0/24, gateway: 172.28.0.1 }]

volumes:
  data:
  postgres:
  redis:
