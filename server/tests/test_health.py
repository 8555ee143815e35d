def test_reports_ok_when_postgresql_and_redis_respond(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})
