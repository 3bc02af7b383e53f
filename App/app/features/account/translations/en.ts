import type mn from './mn';

export default {
  invalidPhone: 'Enter an 8-digit mobile number, such as 9911 2233.',
  phone: 'Phone number',
  language: 'Language',
  gate: {
    title: 'Sign in to continue',
    message: 'All you need is your phone number.',
  },
  welcome: {
    title: 'Welcome to Avdar',
    message:
      'One cart, order history and points balance in the app, on the website and in every store.',
  },
  sections: {
    purchases: 'Purchases',
    saved: 'Saved',
  },
  signIn: {
    action: 'Sign in',
    phoneTitle: 'Enter your phone number',
    phoneMessage:
      'We will text you a 6-digit code. A new number gets a new account.',
    sendCode: 'Get code',
    codeTitle: 'Enter the code',
    codeMessage: 'We sent it to {{phone}}. It is valid for 5 minutes.',
    code: 'Verification code',
    invalidCode: 'Enter the 6 digits from the text message.',
    verify: 'Confirm',
    resend: 'Send a new code',
    resendIn: 'New code in {{time}}',
    resent: 'We sent a new code',
    changePhone: 'Change number',
  },
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    message: 'Your cart and orders stay in your account.',
    unsentEdits_one:
      '{{count}} change to your cart has not been sent yet and will be lost.',
    unsentEdits_other:
      '{{count}} changes to your cart have not been sent yet and will be lost.',
  },
  profile: {
    addName: 'Add your name',
    displayName: 'Display name',
    displayNameHint:
      'Shown on your reviews and posts. Your phone number is never shown.',
    invalidDisplayName: 'Use up to {{maxLength}} characters.',
  },
  deletion: {
    action: 'Delete account',
    question: 'Delete your account?',
    message:
      'Your points, addresses, wishlist, reviews and posts are deleted for good. Past orders are kept without your details, and you will no longer see them or their warranties.',
    done: 'Your account has been deleted',
  },
  errors: {
    CODE_INCORRECT: 'That code is wrong. Check the text message and try again.',
    CODE_EXPIRED: 'That code has expired. Ask for a new one.',
    CODE_EXHAUSTED: 'Too many wrong attempts. Ask for a new code.',
    SMS_UNAVAILABLE: 'We could not send the text message. Try again.',
    ACCOUNT_HAS_OPEN_ORDERS:
      'An order or refund of yours is still in progress. You can delete the account once it is complete.',
  },
} satisfies typeof mn;
