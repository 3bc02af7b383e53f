export default function SignInScreen(): null {
  return null;
}
