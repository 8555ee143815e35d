import re

from benchmarks.processes import wait_until


def test_debug_logs_hold_no_sign_in_code_or_token(deployment):
    deployment.request_code()
    code = deployment.wait_for_code()
    token = deployment.verify_code(code).json()["token"]

    deployment.send_request("DELETE", "/auth/session", headers={"Authorization": f"Bearer {token}"})
    wait_until(lambda: '"DELETE /auth/session' in deployment.read_log())
    wait_until(lambda: "succeeded in" in deployment.read_log())

    assert not re.search(rf"\b{code}\b", deployment.read_log())
    assert token not in deployment.read_log()
