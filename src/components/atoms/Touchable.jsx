import { Pressable } from 'react-native';

const PRESSED_STYLE = { opacity: 0.6 };

/** The base of every control: a role, a disabled state and pressed feedback. */
const Touchable = ({ role = 'button', isDisabled = false, style, ...pressableProps }) => (
  <Pressable
    role={role}
    disabled={isDisabled}
    style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    {...pressableProps}
  />
);

export default Touchable;
