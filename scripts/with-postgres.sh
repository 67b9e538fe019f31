#!/usr/bin/env bash
# Runs a command with DATABASE_URL naming a new PostgreSQL cluster, which goes when the command ends.
# PG_CTL names a program that stops and starts that cluster.
set -euo pipefail

bin=$(pg_config --bindir 2>/dev/null) || bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
folder=$(mktemp -d /tmp/defray-postgres-XXXXXX)
port=$(node -e "const probe = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(probe.address().port)); probe.close(); })")
node -p "require('node:crypto').randomUUID()" >"$folder/password"

# PostgreSQL refuses to run as root.
owner=(env)
if ((EUID == 0)); then
  chown -R postgres "$folder"
  owner=(runuser -u postgres --)
fi
cat >"$folder/ctl" <<END
#!/bin/sh
cd "$folder" && ${owner[*]} "$bin/pg_ctl" --pgdata cluster --log log --options "-h 127.0.0.1 -p $port -k $folder" "\$@" >/dev/null
END
chmod +x "$folder/ctl"

trap '"$folder/ctl" --mode immediate stop || true; rm -rf "$folder"' EXIT
(cd "$folder" && "${owner[@]}" "$bin/initdb" --pgdata cluster --username defray --pwfile password --auth scram-sha-256 \
  --encoding UTF8 --locale C.UTF-8 --no-sync >/dev/null)
"$folder/ctl" start || { cat "$folder/log" >&2; exit 1; }

PG_CTL="$folder/ctl" DATABASE_URL="postgres://defray:$(cat "$folder/password")@127.0.0.1:$port/postgres" "$@"
