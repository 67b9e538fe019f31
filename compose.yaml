# Defray on PostgreSQL. Put POSTGRES_PASSWORD, of letters and digits, and any other settings in a file named .env.
services:
  defray:
    build: .
    restart: unless-stopped
    init: true
    env_file: .env
    environment:
      DATABASE_URL: postgres://defray:${POSTGRES_PASSWORD:?}@database/defray
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - data:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: defray
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username defray
      interval: 5s
      retries: 12

volumes:
  data:
  database:
