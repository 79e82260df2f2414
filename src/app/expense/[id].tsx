export { EditExpenseScreen as default } from '../../screens/expense-form/edit-expense-screen';
