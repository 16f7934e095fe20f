import { setMessages } from './launchWords.js';
import { messages } from './messages/index.js';

setMessages(messages);

export { languages, wordsFor } from './launchWords.js';
