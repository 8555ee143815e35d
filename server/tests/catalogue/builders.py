import json


def build_work(title, author="Ann Author", **fields):
    return {"externalId": f"{title}/{author}", "title": title, "authors": [author], **fields}


def encode_works(*works):
    return b"".join(json.dumps(work).encode() + b"\n" for work in works)


def build_dump_line(record_type, key, **fields):
    return f"/type/{record_type}\t{key}\t1\t2020-01-01T00:00:00\t{json.dumps(fields)}\n"
