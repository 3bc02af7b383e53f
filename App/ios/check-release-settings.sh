#!/bin/sh
# The first build phase. Xcode reports a line that starts with "error:" as a build error.
[ "$CONFIGURATION" = Debug ] && exit 0

case "$AVDAR_HOST" in
  '')
    echo "error: A release build requires AVDAR_HOST. See docs/phone-app.md." >&2
    exit 1
    ;;
  *[!A-Za-z0-9.-]*)
    echo "error: AVDAR_HOST must be a host name without a scheme, port or path, but is '$AVDAR_HOST'." >&2
    exit 1
    ;;
esac
