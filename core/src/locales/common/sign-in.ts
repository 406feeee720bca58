import { defineText } from '../text.ts';

export const signInText = defineText({
  fr: {
    title: 'Connexion',
    reasons: {
      checkout: {
        title: 'À qui est cette commande ?',
        text: 'Votre e-mail sert à vous prévenir quand elle est prête. Votre panier est conservé.',
      },
      request: {
        title: 'Où vous répondre ?',
        text: 'Laissez votre e-mail, puis décrivez votre repas au boucher.',
      },
      orders: { title: 'Retrouvez vos commandes', text: 'Indiquez l’e-mail avec lequel vous avez commandé.' },
      counter: {
        title: 'Passez derrière le comptoir',
        text: 'Indiquez l’e-mail que connaît votre boucherie.',
      },
      account: {
        title: 'Bonjour !',
        text: 'Un seul compte pour commander ou pour inscrire votre boucherie.',
      },
    },
    sessionEnded:
      'Votre session a pris fin. Reconnectez-vous avec la même adresse pour retrouver ce que vous aviez commencé.',
    lead: 'Pas de mot de passe : nous vous envoyons un code par e-mail. La première fois, cela crée votre compte.',
    email: 'Adresse e-mail',
    sendCode: 'Recevoir mon code',
    usePasskey: 'Utiliser une clé d’accès',
    passkeyObstacles: {
      noBiometrics:
        'Une clé d’accès demande Face ID ou Touch ID, à activer dans les Réglages. Le code par e-mail reste possible.',
      noneHere:
        'Cet appareil n’a pas encore de clé d’accès. Connectez-vous par e-mail, puis ajoutez-en une dans votre compte.',
      alreadyHere: 'Cet appareil a déjà une clé d’accès pour votre compte.',
      unsupported: 'Les clés d’accès ne sont pas disponibles ici. Le code par e-mail reste possible.',
      failed: 'L’appareil n’a pas pu fournir de clé d’accès. Le code par e-mail reste possible.',
    },
    checkMail: 'Ouvrez votre messagerie',
    codeSent: (email: string) =>
      `Nous avons envoyé un code à ${email}. Pensez à regarder dans les courriers indésirables.`,
    code: 'Code à 6 chiffres',
    signIn: 'Me connecter',
    resend: 'Renvoyer un code',
    resent: 'Un nouveau code est parti.',
    changeEmail: 'Changer d’adresse',
    welcome: { title: 'Bienvenue !', text: 'Une dernière question.' },
    name: 'Votre nom',
    nameHint: 'Celui que l’on appellera au comptoir.',
    role: 'Vous venez pour',
    roles: { customer: 'Commander', butcher: 'Inscrire ma boucherie' },
    createAccount: 'Créer mon compte',
    terms: {
      agreement: 'En créant votre compte, vous acceptez les conditions d’utilisation.',
      termsUrl: 'Lire les conditions',
      privacyUrl: 'Ce que deviennent vos données',
    },
  },
  en: {
    title: 'Sign in',
    reasons: {
      checkout: {
        title: 'Who is this order for?',
        text: 'We use your e-mail to tell you when to come. Your basket is kept.',
      },
      request: {
        title: 'Where shall we reply?',
        text: 'Leave your e-mail, then describe your meal to the butcher.',
      },
      orders: { title: 'Find your orders', text: 'Give the e-mail that you ordered with.' },
      counter: { title: 'Step behind the counter', text: 'Give the e-mail that your shop knows you by.' },
      account: { title: 'Hello!', text: 'One account, to order or to register your shop.' },
    },
    sessionEnded: 'Your session has ended. Sign in with the same address to find what you had begun.',
    lead: 'No password: we send you a code by e-mail. The first time, this creates your account.',
    email: 'E-mail address',
    sendCode: 'Send me a code',
    usePasskey: 'Use a passkey',
    passkeyObstacles: {
      noBiometrics:
        'A passkey needs Face ID or Touch ID, which you can turn on in Settings. You can still use a code by e-mail.',
      noneHere: 'This device has no passkey yet. Sign in by e-mail, then add one in your account.',
      alreadyHere: 'This device already has a passkey for your account.',
      unsupported: 'Passkeys are not available here. You can still use a code by e-mail.',
      failed: 'The device could not provide a passkey. You can still use a code by e-mail.',
    },
    checkMail: 'Check your mail',
    codeSent: (email) => `We have sent a code to ${email}. Look in your junk mail too.`,
    code: '6-digit code',
    signIn: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    changeEmail: 'Use another address',
    welcome: { title: 'Welcome!', text: 'One last question.' },
    name: 'Your name',
    nameHint: 'The one to call out at the counter.',
    role: 'You are here to',
    roles: { customer: 'Order', butcher: 'Register my shop' },
    createAccount: 'Create my account',
    terms: {
      agreement: 'By creating your account, you accept the terms of use.',
      termsUrl: 'Read the terms',
      privacyUrl: 'How your data is used',
    },
  },
});
