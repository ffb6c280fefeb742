# Build from the repository's root: docker build --file deploy/Dockerfile .
FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm run build && npm pack --pack-destination /tmp

FROM node:20-bookworm-slim
RUN --mount=from=build,source=/tmp,target=/built \
    npm install --global /built/kosher-social-*.tgz \
    && npm cache clean --force \
    && install --directory --owner node --mode 700 /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 4000
HEALTHCHECK --interval=15s --timeout=10s --start-period=60s \
    CMD ["node", "--eval", "fetch('http://127.0.0.1:4000/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["kosher-social"]
CMD ["serve"]
