# Settings come from a .env file beside this one. See docs/deployment.md.
x-app: &app
  build: .
  init: true
  restart: unless-stopped
  stop_grace_period: 40s
  env_file: .env
  environment:
    DATABASE_URL: postgres://app:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/app
  volumes:
    - data:/data
  depends_on:
    database:
      condition: service_healthy

services:
  api:
    <<: *app
    command: serve
    ports:
      # For the reverse proxy on this machine, which adds TLS.
      - 127.0.0.1:4000:4000
    healthcheck:
      test:
        - CMD
        - node
        - -e
        - fetch('http://127.0.0.1:4000/api/ready').then((r) => process.exit(Number(!r.ok)))

  worker:
    <<: *app
    command: worker

  database:
    image: postgres:15-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: app
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U app
      interval: 5s

volumes:
  data:
  database:
