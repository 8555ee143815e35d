"""The key by which rate limits identify a client."""

from ipaddress import IPv6Address, IPv6Network, ip_address

from flask_limiter.util import get_remote_address

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_key() -> str:
    """Return the client's IPv4 address, or the IPv6 network that one subscriber controls."""
    remote_address = get_remote_address()
    try:
        address = ip_address(remote_address)
    except ValueError:
        # A proxy may forward an opaque identifier in place of an address.
        return remote_address
    if isinstance(address, IPv6Address):
        network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return str(address)
