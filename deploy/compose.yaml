# One host: two API processes behind Caddy, on the standard engines. Settings are in .env; see example.env.
name: kosher-social

x-api: &api
  build: { context: .., dockerfile: deploy/Dockerfile }
  restart: unless-stopped
  init: true
  stop_grace_period: 45s
  env_file: .env
  environment:
    PUBLIC_URL: https://${DOMAIN:?}
    TRUSTED_PROXIES: 1
    DATABASE_URL: postgres://kosher:${POSTGRES_PASSWORD:?}@postgres/kosher
    REDIS_URL: redis://valkey
    MEDIAMTX_URL: http://mediamtx:8889
    TURN_URL: turn:${DOMAIN}:3478,turn:${DOMAIN}:3478?transport=tcp
    TURN_SECRET: ${TURN_SECRET:?}
  volumes: [data:/data]
  depends_on:
    postgres: { condition: service_healthy }
    valkey: { condition: service_healthy }

services:
  api-1: *api
  api-2: *api

  caddy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443']
    environment: { DOMAIN: '${DOMAIN}' }
    volumes: [./Caddyfile:/etc/caddy/Caddyfile:ro, certificates:/data]
    depends_on:
      api-1: { condition: service_healthy }
      api-2: { condition: service_healthy }

  postgres:
    image: postgres:15-bookworm
    restart: unless-stopped
    shm_size: 256m
    environment:
      POSTGRES_USER: kosher
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
      POSTGRES_INITDB_ARGS: --locale=C.UTF-8
    volumes: [postgres:/var/lib/postgresql/data]
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=kosher]
      interval: 5s
      retries: 20

  valkey:
    image: valkey/valkey:9
    restart: unless-stopped
    # It holds nothing that must survive a restart.
    command: [valkey-server, --save, '']
    healthcheck:
      test: [CMD, valkey-cli, ping]
      interval: 5s
      retries: 20

  mediamtx:
    image: bluenviron/mediamtx:1.17.1
    restart: unless-stopped
    # Never publish 8889: MediaMTX trusts whoever reaches it.
    ports: ['8189:8189/udp']
    environment:
      MTX_WEBRTCADDRESS: ':8889'
      MTX_WEBRTCADDITIONALHOSTS: ${PUBLIC_IP:?}
    volumes: [./mediamtx.yml:/mediamtx.yml:ro]

  coturn:
    image: coturn/coturn:4.6
    restart: unless-stopped
    network_mode: host
    command: ['--realm=${DOMAIN}', '--external-ip=${PUBLIC_IP}', '--static-auth-secret=${TURN_SECRET}']
    volumes: [./turnserver.conf:/etc/coturn/turnserver.conf:ro]

volumes:
  data:
  postgres:
  certificates:
