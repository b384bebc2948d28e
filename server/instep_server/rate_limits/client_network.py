from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Request

# One IPv6 subscriber controls a whole /64.
IPV6_PREFIX_LENGTH = 64
UNKNOWN_NETWORK = "unknown"


def get_network(host: str) -> str:
    """Return the IPv4 address or IPv6 network that per-IP limits attribute `host` to."""
    try:
        address = ip_address(host)
    except ValueError:
        return UNKNOWN_NETWORK
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, IPV6_PREFIX_LENGTH), strict=False))
    return str(address)


async def get_client_network(request: Request) -> str:
    return get_network(request.client.host) if request.client else UNKNOWN_NETWORK


ClientNetworkDep = Annotated[str, Depends(get_client_network)]
