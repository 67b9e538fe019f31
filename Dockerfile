FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:20-bookworm-slim
COPY --from=build /tmp/defray-*.tgz /tmp/
RUN npm install --global /tmp/defray-*.tgz && rm -r /tmp/defray-*.tgz /root/.npm && install -d -o node -m 700 /data
USER node
ENV HOST=0.0.0.0 DEFRAY_DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["defray"]
CMD ["serve"]
