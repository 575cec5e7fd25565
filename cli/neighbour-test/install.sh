#!/usr/bin/env bash
# Installs what `npm run test:neighbours` needs, on Debian 12, as root. Mailpit needs micromamba.
set -euo pipefail
folder=$(realpath -m "$(dirname "$0")/../../node_modules/.cache/neighbours")
mkdir -p "$folder"
cd "$folder"

apt-get update -qq
mapfile -t libraries < <(apt-cache depends glewlwyd | awk '/^ +Depends: lib/ { print $2 }')
DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends --no-upgrade \
  nginx-light openssl pgbouncer postgresql sqlite3 "${libraries[@]}"

# Only unpacked, since installing it would set up a service and a database for the whole machine.
apt-get download -qq glewlwyd
dpkg -x glewlwyd_*.deb glewlwyd
rm glewlwyd_*.deb

command -v mailpit || micromamba create -y -q -p "$folder/mailpit" -c conda-forge mailpit
