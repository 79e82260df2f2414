export { ReceiptScanScreen as default } from '../screens/receipt-scan/receipt-scan-screen';
