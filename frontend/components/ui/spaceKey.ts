/** Props that let the space bar work a checkbox, radio or switch. A phone does that by itself. */
export function spaceKey(_press: () => void): object {
  return {};
}
