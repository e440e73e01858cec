/** Lets the screen draw and handle a tap. A promise or setImmediate would not. */
export const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve, 0));
