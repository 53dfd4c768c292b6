import os

from dev.stand_ins.inbox import start_smtp_server
from dev.stand_ins.server import StandInServer

start_smtp_server(int(os.environ["SMTP_PORT"]))
StandInServer(int(os.environ["STAND_IN_PORT"])).serve_forever()
