import { useWatch } from 'react-hook-form';
import IconButton from '../../../components/controls/IconButton';
import TextField from '../../../components/form/TextField';

/** A phone or e-mail field with a button that passes its text to `onContact`. */
const ContactField = ({ buttonIcon, buttonLabel, onContact, ...fieldProps }) => {
  const text = useWatch({ name: fieldProps.name })?.trim();
  return (
    <TextField
      accessory={
        <IconButton
          icon={buttonIcon}
          color="accentText"
          label={buttonLabel}
          isDisabled={!text}
          onPress={() => onContact(text)}
        />
      }
      {...fieldProps}
    />
  );
};

export default ContactField;
