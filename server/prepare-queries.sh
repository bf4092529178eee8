#!/bin/sh
# Regenerates .sqlx/ from a scratch database, after a change to a query or a migration.
# Needs sqlx-cli. DATABASE_URL only selects the PostgreSQL server.
set -eu
cd "$(dirname "$0")"

scratch_url="$(echo "${DATABASE_URL:-postgres://postgres@127.0.0.1:5432}" |
    sed -E "s#^([a-z]+://[^/?]*)[^?]*#\1/daymark_prepare_$$#")"
output_directory="$(mktemp -d)"
trap 'sqlx database drop -y --force -D "$scratch_url"; rm -rf "$output_directory"' EXIT
sqlx database setup -D "$scratch_url" >/dev/null

# apalis-postgres compiles only offline, so it is built before SQLX_OFFLINE is switched off.
cargo check -q -p daymark-server -p daymark-dev --keep-going 2>/dev/null || true
touch src/lib.rs
DATABASE_URL="$scratch_url" SQLX_OFFLINE=false SQLX_OFFLINE_DIR="$output_directory" \
    cargo check -p daymark-server -p daymark-dev

# Replaced last, so that a compile error leaves the previous data in place.
rm -f .sqlx/*.json
cp "$output_directory"/*.json .sqlx/
