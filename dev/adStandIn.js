// An ad provider that draws nothing, for use where a real one would be registered.

export default function AdStandIn() {
  return null;
}
