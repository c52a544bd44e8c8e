"""Run one SQL statement on DATABASE_URL and print its rows as JSON.

The launcher goes through the server's own driver, so that both resolve sockets, roles and password files alike.
"""

import json
import os
import sys

import psycopg

try:
    with psycopg.connect(os.environ["DATABASE_URL"], autocommit=True, connect_timeout=10) as connection:
        cursor = connection.execute(sys.argv[1])
        print(json.dumps(cursor.fetchall() if cursor.description else []))
except psycopg.Error as error:
    sys.exit(str(error))
