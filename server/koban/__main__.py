from koban.cli import app

app(prog_name="koban")
