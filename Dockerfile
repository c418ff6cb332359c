FROM node:20-bookworm-slim AS build
WORKDIR /app
COPY . .
RUN npm run build:web
# Only the server's packages, at the lock file's versions.
RUN rm -rf node_modules mobile/node_modules backend/node_modules \
  && npm ci --omit=dev --workspace contract --include-workspace-root

FROM node:20-bookworm-slim
RUN apt-get update \
  && apt-get install -y --no-install-recommends ca-certificates ffmpeg \
  && rm -rf /var/lib/apt/lists/*
WORKDIR /app
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/contract contract
COPY --from=build /app/backend backend
COPY --from=build /app/mobile/dist mobile/dist
RUN ln -s /app/backend/bin/founder-video.mjs /usr/local/bin/founder-video \
  && install -d -o node -g node /data

USER node
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 4000
ENTRYPOINT ["founder-video"]
CMD ["serve"]
