export default function PaymentScreen(): null {
  return null;
}
