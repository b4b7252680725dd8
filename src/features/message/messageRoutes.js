import MessageScreen from './screens/MessageScreen';
import MessageTemplateScreen from './screens/MessageTemplateScreen';

export default { Message: MessageScreen, MessageTemplate: MessageTemplateScreen };
