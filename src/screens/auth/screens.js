import ForgotPasswordScreen from './ForgotPasswordScreen';
import JoinScreen from './JoinScreen';
import RegisterScreen from './RegisterScreen';
import ResetPasswordScreen from './ResetPasswordScreen';
import SignInScreen from './SignInScreen';

export default [
  {
    name: 'SignIn',
    path: 'sign-in',
    title: 'Sign in',
    component: SignInScreen,
    isPublic: true,
  },
  {
    name: 'Register',
    path: 'register',
    title: 'Register',
    component: RegisterScreen,
    isPublic: true,
  },
  {
    name: 'ForgotPassword',
    path: 'forgot-password',
    title: 'Forgot password',
    component: ForgotPasswordScreen,
    isPublic: true,
  },
  {
    name: 'ResetPassword',
    path: 'reset-password',
    title: 'Reset password',
    component: ResetPasswordScreen,
    isPublic: true,
  },
  {
    name: 'Join',
    path: 'join',
    title: 'Join',
    component: JoinScreen,
    isTab: true,
  },
];
