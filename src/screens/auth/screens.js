import SignInScreen from './SignInScreen';

export default [
  {
    name: 'SignIn',
    path: 'sign-in',
    title: 'Sign in',
    component: SignInScreen,
    isPublic: true,
  },
];
