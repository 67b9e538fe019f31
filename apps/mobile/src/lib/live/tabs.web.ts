/** Over HTTP/1.1 a browser allows six connections to a host, so a hidden tab gives up its stream when another opens one. */
export function shareWithTabs(giveWay: () => void) {
  const channel = new BroadcastChannel('defray-stream');
  channel.onmessage = () => document.hidden && giveWay();
  return { takeOver: () => channel.postMessage(null), leave: () => channel.close() };
}
