# System packages and throwaway services for .ci/run, which sets work_directory.

readonly POSTGRES_PORT=54329
readonly S3_PORT=18333
readonly SEAWEEDFS_PREFIX=/opt/seaweedfs
seaweedfs_process_id=

find_postgres_directory() {
  find /usr/lib/postgresql -name initdb -printf '%h\n' 2>/dev/null | sort -V | tail -n 1
}

install_system_packages() {
  local packages=()
  [ -n "$(find_postgres_directory)" ] || packages+=(postgresql)
  command -v chromium >/dev/null || packages+=(chromium)
  command -v curl >/dev/null || packages+=(curl)
  command -v ps >/dev/null || packages+=(procps)
  if [ ${#packages[@]} -gt 0 ]; then
    apt-get update -qq
    DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "${packages[@]}"
  fi
  # Debian has no S3 server.
  [ -x $SEAWEEDFS_PREFIX/bin/weed ] || micromamba create -y -q -p $SEAWEEDFS_PREFIX -c conda-forge seaweedfs
}

run_as_postgres() {
  (cd / && runuser -u postgres -- "$(find_postgres_directory)/$1" "${@:2}")
}

start_postgresql() {
  local data_directory=$work_directory/postgresql
  install -d -o postgres "$data_directory"
  run_as_postgres initdb --pgdata "$data_directory" --auth-host scram-sha-256 --auth-local peer --encoding UTF8 >/dev/null
  run_as_postgres pg_ctl start --pgdata "$data_directory" --log "$data_directory/server.log" \
    --options "-p $POSTGRES_PORT -k $data_directory"
  run_as_postgres psql -h "$data_directory" -p $POSTGRES_PORT -c "CREATE ROLE prijato LOGIN CREATEDB PASSWORD 'prijato'"
  export DATABASE_URL=postgres://prijato:prijato@127.0.0.1:$POSTGRES_PORT/prijato
}

test_s3_store() {
  mkdir "$work_directory/seaweedfs"
  AWS_ACCESS_KEY_ID=prijato AWS_SECRET_ACCESS_KEY=prijato-secret $SEAWEEDFS_PREFIX/bin/weed server \
    -dir="$work_directory/seaweedfs" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
    -master.port=19333 -volume.port=18080 -filer.port=18888 -s3 -s3.port=$S3_PORT \
    -s3.port.iceberg=0 -master.volumeSizeLimitMB=64 >"$work_directory/seaweedfs.log" 2>&1 &
  seaweedfs_process_id=$!
  curl --silent --output /dev/null --retry 90 --retry-delay 1 --retry-connrefused "http://127.0.0.1:$S3_PORT"
  S3_URL=http://127.0.0.1:$S3_PORT S3_ACCESS_KEY=prijato S3_SECRET_KEY=prijato-secret npm --prefix server run test:s3
}

stop_services() {
  [ -z "$seaweedfs_process_id" ] || kill -KILL "$seaweedfs_process_id" || true
  [ ! -f "$work_directory/postgresql/postmaster.pid" ] ||
    run_as_postgres pg_ctl stop --pgdata "$work_directory/postgresql" --mode immediate
  rm -rf "$work_directory"
}
