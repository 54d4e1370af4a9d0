import { type NetworkInterfaceInfo } from "node:os";

/** The usual names of VPNs' adapters, and of the bridges to containers and virtual machines. */
const VIRTUAL_NAME =
  /^(u?tun|tap|wg|ppp|ipsec|zt|feth|docker|br-|bridge|veth|virbr|vmnet|vboxnet|lxc|lxd|cni|podman)|vpn|tailscale|zerotier|wireguard|lynx|virtual|vmware/i;
const NO_HARDWARE = "00:00:00:00:00:00";
const PRIVATE_RANGE = /^(192\.168|10|172\.(1[6-9]|2\d|3[01]))\./;

/** The address at which a phone on the same Wi-Fi reaches this computer. */
export function localAddress(
  adapters: NodeJS.Dict<NetworkInterfaceInfo[]>,
): string | undefined {
  const addresses = Object.entries(adapters)
    .filter(([name]) => !VIRTUAL_NAME.test(name))
    .flatMap(([, entries]) => entries ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    // A tunnel has no hardware address, or no neighbours.
    .filter(({ mac, cidr }) => mac !== NO_HARDWARE && !cidr?.endsWith("/32"))
    .map(({ address }) => address);
  return (
    addresses.find((address) => PRIVATE_RANGE.test(address)) ?? addresses[0]
  );
}
