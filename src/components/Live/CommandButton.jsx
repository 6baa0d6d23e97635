import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { Button } from '../Controls/Button.jsx';
import { useRoomSession } from './RoomSessionContext.js';

/** A Button that sends one room command, and is pending until the server acknowledges it. */
export function CommandButton({ eventName, payload, ...buttonProps }) {
  const { sendCommand } = useRoomSession();
  const { run, isPending } = useAsyncAction(() => sendCommand(eventName, payload));
  return <Button {...buttonProps} isPending={isPending} onPress={run} />;
}
