"""Aborts one upload, makes another with ftplib, and prints what the server said as JSON."""

import argparse
import json
from ftplib import FTP
from pathlib import Path


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("port", type=int)
    parser.add_argument("user")
    parser.add_argument("password")
    parser.add_argument("file", type=Path)
    parser.add_argument("--active", action="store_true")
    args = parser.parse_args()

    with FTP() as ftp, args.file.open("rb") as photo:
        ftp.connect("127.0.0.1", args.port, timeout=30)
        ftp.login(args.user, args.password)
        ftp.set_pasv(not args.active)
        ftp.cwd(ftp.mkd("DCIM"))

        with ftp.transfercmd("STOR ABORTED.JPG") as data:
            data.sendall(photo.read(5000))
            aborted = [ftp.abort()[:3], ftp.getresp()[:3]]

        photo.seek(0)
        ftp.storbinary(f"STOR {args.file.name}", photo)
        size = ftp.size(args.file.name)
        print(json.dumps({"aborted": aborted, "names": ftp.nlst(), "size": size}))


if __name__ == "__main__":
    main()
